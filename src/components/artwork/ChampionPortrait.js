import { useChampion } from '../../hooks/useChampion';
import { CHAMPION_CLASS_COLORS } from '../../theme/colors';
import MonogramArtwork from './MonogramArtwork';

const ChampionPortrait = ({ championId, size = 46, style }) => {
  const { name, portraitUrl, championClass } = useChampion(championId);
  return (
    <MonogramArtwork
      name={name}
      url={portraitUrl}
      tint={CHAMPION_CLASS_COLORS[championClass]}
      size={size}
      style={style}
    />
  );
};

export default ChampionPortrait;
