import { z } from "zod";

export const passwordLinkQuerySchema = z.object({ token: z.string().max(100) });

export const passwordFormSchema = z.object({ password: z.string(), confirmation: z.string() });
