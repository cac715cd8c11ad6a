import { launch } from '@/app/launch';
import { createPhone } from '@/services/device/phone';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, then build again.");

launch(createPhone({ apiUrl, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN }));
