export function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error("EXPO_PUBLIC_API_URL is not set: build the app with the server's PUBLIC_URL.");
  }
  return apiUrl.replace(/\/+$/, '');
}
