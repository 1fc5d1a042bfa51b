import * as Clipboard from 'expo-clipboard';

export const clipboard = {
  /** Resolves to an empty string when the clipboard has no text or the user denies pasting. */
  getText: () => Clipboard.getStringAsync(),

  async setText(text) {
    await Clipboard.setStringAsync(text);
  },
};
