// Prints the host of EXPO_PUBLIC_API_URL. Both release builds run it, and fail when it does.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const url = URL.parse(apiUrl);

if (url?.protocol !== 'https:' || url.origin !== apiUrl) {
  console.error(
    `error: EXPO_PUBLIC_API_URL is "${apiUrl}". A release needs an https origin with no path, such as https://hudur.example.org`,
  );
  process.exit(1);
}
console.log(url.hostname);
