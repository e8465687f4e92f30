export { deviceLocation as locationSource } from './deviceLocation';
