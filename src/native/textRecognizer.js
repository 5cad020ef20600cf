import TextRecognition from '@react-native-ml-kit/text-recognition';
import { rotateBox } from '../domain/preview/rotation';
import { getUprightRotation } from '../domain/preview/textRotation';

const convertRectToBox = ({ left, top, width, height }) => ({ x: left, y: top, width, height });

export const textRecognizer = {
  /** Each `box` is in the pixels of `frame` after the clockwise `rotationDegrees` that makes the text upright. */
  recognize: async (frame) => {
    const { blocks } = await TextRecognition.recognize(frame.uri);
    // `line.frame` is ML Kit's bounding rectangle. Android can omit both it and `cornerPoints`.
    const lines = blocks.flatMap((block) => block.lines).filter((line) => line.frame);
    // A phone held flat over a printed sheet keeps its last orientation, so the text can be sideways.
    const rotationDegrees = getUprightRotation(lines.map((line) => line.cornerPoints).filter(Boolean));

    return lines.map((line) => ({
      text: line.text,
      box: rotateBox(convertRectToBox(line.frame), frame, rotationDegrees),
      rotationDegrees,
    }));
  },
};
