export { Bar } from '@/components/ui/Bar';
