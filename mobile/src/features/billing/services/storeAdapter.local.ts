export { pretendStore as storeAdapter } from '../local/pretendStore';
