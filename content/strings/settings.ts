export const settingsStrings = {
  practice: {
    title: 'Practice',
    breathPattern: {
      label: 'Breathing pace',
      options: { standard: '4-4-6', noHold: 'No hold' },
    },
    breathHints: { standard: '4 seconds in, 4 hold, 6 out', noHold: '4 seconds in, 6 out' },
    preferredSource: 'Preferred heart source',
    sensor: 'Bluetooth sensor',
    paired: 'Paired',
    notPaired: 'Not paired',
  },
  guidance: {
    title: 'Guidance',
    voice: { label: 'Voice', hint: 'Captions stay on either way' },
    voiceRate: {
      label: 'Voice rate',
      decreaseLabel: 'Slower voice',
      increaseLabel: 'Faster voice',
    },
    preview: 'Preview voice',
    stopPreview: 'Stop preview',
    previewText: 'This is how I sound. Let the breath stay small and easy.',
    spokenCount: { label: 'Count every breath', hint: 'Otherwise only the first few' },
    tonesOn: { label: 'Tones', hint: 'Rising for in, level for hold, falling for out' },
    hapticsDefault: { label: 'Haptics', hint: 'Two taps for in, one for hold, three for out' },
    bandChimeOn: { label: 'Coherence chime', hint: 'A soft note when your band changes' },
  },
  appearance: {
    title: 'Appearance',
    theme: { label: 'Theme', options: { dark: 'Dark', light: 'Light', system: 'System' } },
    textSize: {
      label: 'Text size',
      options: { standard: 'Standard', large: 'Large', largest: 'Largest' },
    },
  },
  data: {
    title: 'Your data',
    caption: 'On this phone only',
    privacy: { title: 'Privacy', caption: 'What is kept, and what never is' },
  },
  startOver: {
    title: 'Start over',
    restart: {
      label: 'Restart program',
      title: 'Restart the program?',
      message:
        'You return to day 1, and your sessions and Quick Resets are cleared. Your scripts, settings and Space checks stay.',
      confirm: 'Restart',
    },
    restarted: 'You are back at day 1',
    erase: {
      label: 'Erase all data',
      title: 'Erase all data?',
      message:
        'Your progress, scripts, settings, reminder and paired sensor are removed from this phone. This cannot be undone.',
      confirm: 'Erase everything',
    },
  },
} as const;
