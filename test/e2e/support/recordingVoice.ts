/** Runs in the page. Headless Chromium has no voice, so this one records what it is given. */
export function installRecordingVoice() {
  const MS_PER_CHARACTER = 60;
  const spokenSentences: string[] = [];
  let finishCurrent = () => {};

  class RecordedUtterance {
    text: string;
    onend = () => {};
    constructor(text: string) {
      this.text = text;
    }
  }

  const synthesis = {
    getVoices: () => [{ name: 'Recording voice', lang: 'en-US', localService: true }],
    speak(utterance: RecordedUtterance) {
      spokenSentences.push(utterance.text);
      performance.mark('speak');
      const timerId = setTimeout(() => utterance.onend(), utterance.text.length * MS_PER_CHARACTER);
      finishCurrent = () => {
        clearTimeout(timerId);
        utterance.onend();
      };
    },
    cancel: () => finishCurrent(),
  };

  Object.defineProperty(window, 'speechSynthesis', { value: synthesis });
  Object.assign(window, { spokenSentences, SpeechSynthesisUtterance: RecordedUtterance });
}
