const configured = process.env.EXPO_PUBLIC_API_URL;
if (!configured) throw new Error("Build the app with the server's address in EXPO_PUBLIC_API_URL");

export const SERVER_URL: string = configured;
