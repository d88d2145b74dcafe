import { moment } from "@/domain/zoned-moment";

/** A Date whose fields, read in the device's zone, are those of `timestamp` in `timeZone`. */
export function convertToDeviceDate(timestamp: number, timeZone: string): Date {
  return moment.tz(timestamp, timeZone).local(true).toDate();
}

/** The timestamp at which `timeZone` shows the device-zone date of `day` and time of `time`. */
export function convertFromDeviceDate(day: Date, time: Date, timeZone: string): number {
  const fields = [
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    time.getHours(),
    time.getMinutes(),
  ];
  return moment.tz(fields, timeZone).valueOf();
}
