declare namespace NodeJS {
  interface ProcessEnv {
    /** The server's address. Expo's bundler inlines it. */
    EXPO_PUBLIC_API_URL?: string;
  }
}
