import { dropRun } from '@/store/liveRun';
import { ask } from '@/store/prompts';

export async function stopIfSure(): Promise<void> {
  const sure = await ask({
    title: 'Stop without finishing?',
    message: 'The clock is cleared and the session is not marked done.',
    yes: 'Stop Live',
    destructive: true,
  });
  if (sure) await dropRun();
}
