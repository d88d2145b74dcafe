export { SyncQueueScreen as default } from "@/components/queue/sync-queue-screen";
