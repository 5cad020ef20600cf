import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import ChampionPortrait from '../../src/components/artwork/ChampionPortrait';
import { useGameData } from '../../src/hooks/useGameData';
import { useSwitch } from '../devStore';
import { createSampleLineup } from '../samples/lineup.mjs';
import { layOutLoadingScreen } from '../samples/loadingLayout.mjs';
import { toRecognizedLines } from '../samples/sceneLayout.mjs';
import { getBoxStyle, measureText, SCENE_COLORS } from './sceneStyle';
import SceneText from './SceneText';

const GLARE_SLOT_INDEX = 8;

const LoadingScene = ({ ref, matchIndex }) => {
  const gameData = useGameData();
  const hasGlare = useSwitch('hasGlare');
  const lineup = createSampleLineup(matchIndex, gameData);
  const cards = layOutLoadingScreen(lineup, gameData, measureText);
  const lines = cards.flatMap(({ skinLine, playerLine }, slotIndex) => [
    { ...skinLine, isBlurred: hasGlare && slotIndex === GLARE_SLOT_INDEX },
    { ...playerLine, color: slotIndex === lineup.myIndex ? SCENE_COLORS.gold : SCENE_COLORS.mutedText },
  ]);

  useImperativeHandle(ref, () => ({ captureScene: () => ({ sampleLines: toRecognizedLines(lines) }) }));

  return (
    <>
      {cards.map(({ championId, box }, slotIndex) => (
        <View key={championId} style={[styles.card, getBoxStyle(box), slotIndex === lineup.myIndex && styles.myCard]}>
          <ChampionPortrait championId={championId} size={box.width} style={styles.portrait} />
          <View style={styles.portraitFade} />
        </View>
      ))}
      <SceneText lines={lines} glareLine={lines.find((line) => line.isBlurred)} />
    </>
  );
};

export default LoadingScene;

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: 4,
    borderColor: SCENE_COLORS.bronze,
    backgroundColor: SCENE_COLORS.card,
    overflow: 'hidden',
  },
  myCard: { borderColor: SCENE_COLORS.gold },
  portrait: { marginTop: -4, marginLeft: -1, borderRadius: 0 },
  portraitFade: { position: 'absolute', inset: 0, backgroundImage: SCENE_COLORS.portraitFade },
});
