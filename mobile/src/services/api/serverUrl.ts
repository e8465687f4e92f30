import Constants from 'expo-constants';

/** Set by API_URL when the app is built. */
export const SERVER_URL: string = String(Constants.expoConfig?.extra?.apiUrl ?? '').replace(/\/$/, '');
