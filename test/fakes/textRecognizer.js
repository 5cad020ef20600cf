/** Recognizes the lines last given to `setLines` in every frame. Each result is a new copy, as from a native module. */
export const createFakeTextRecognizer = () => {
  let currentLines = [];
  return {
    recognize: jest.fn(async () => currentLines.map((line) => ({ ...line, box: { ...line.box } }))),
    setLines: (lines) => {
      currentLines = lines;
    },
  };
};
