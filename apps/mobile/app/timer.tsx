export { TimerScreen as default } from '@/components/timer/TimerScreen';
