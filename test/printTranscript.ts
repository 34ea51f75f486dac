// Prints what the voice says in one session, with a fake sensor as the heart source.
// Usage: npm run transcript -- DAY   (29 and above select maintenance)
import { formatCountdown } from '@/lib/format';
import { createFakeApp } from '@/test/fakes/fakeApp';

const LONGEST_SESSION_SECONDS = 22 * 60;

async function printTranscript(dayNumber: number): Promise<void> {
  if (!Number.isInteger(dayNumber) || dayNumber < 1) {
    throw new RangeError(`DAY must be a positive integer, but is "${process.argv[2]}".`);
  }
  const app = createFakeApp({ completedCount: dayNumber - 1, wearableBpm: 64 });
  app.getSession().startSession('bluetooth');
  await app.runSeconds(LONGEST_SESSION_SECONDS);
  app.speech.sentences.forEach(({ text, startMs }, index, sentences) => {
    const continuesLine = startMs === sentences[index - 1]?.endMs;
    process.stdout.write(
      continuesLine ? ` ${text}` : `\n${formatCountdown(startMs).padStart(5)}  ${text}`
    );
  });
  process.stdout.write('\n');
}

void printTranscript(Number(process.argv[2]));
