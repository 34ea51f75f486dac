export const spaceStrings = {
  title: 'Your room today',
  formatCaption: (date: string, count: number, total: number): string =>
    `${date} · ${count} of ${total}`,
  note: 'Why it helps',
  items: {
    light: {
      title: 'Light',
      action: 'Soften it, or face a window',
      note: 'Glare reaches you even through closed eyes. One low lamp, or daylight from the side, gives them nothing to brace against, and marks this time off from the rest of the day.',
    },
    order: {
      title: 'Order',
      action: 'Clear what you can see',
      note: 'Each unfinished thing in view is a small reminder. You don’t need a tidy home. Clear the patch in front of you, or turn your seat toward a plain wall.',
    },
    sound: {
      title: 'Sound',
      action: 'Quiet what you can',
      note: 'Words and alerts pull attention more than steady noise does. Close a door and silence what might ping. A fan or soft music can cover the rest.',
    },
    plants: {
      title: 'Plants',
      action: 'Keep something living near',
      note: 'A plant is a restful place for your eyes, and it is in no hurry. A cutting in a glass or a tree outside the window does just as well.',
    },
  },
} as const;
