export function getApiBaseUrl(): string {
  const apiBaseUrl = window.previewApiBaseUrl ?? process.env.EXPO_PUBLIC_API_BASE_URL;
  if (!apiBaseUrl) throw new Error("EXPO_PUBLIC_API_BASE_URL is not set; run `npm run dev`");
  return apiBaseUrl;
}

export function getMailSinkUrl(): string | undefined {
  return process.env.EXPO_PUBLIC_MAIL_SINK_URL;
}
