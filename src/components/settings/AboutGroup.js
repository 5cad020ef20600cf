import { Linking } from 'react-native';
import { ChartIcon, ExternalLinkIcon, InfoIcon, LicenseIcon } from '../../theme/icons';
import AppIcon from '../common/AppIcon';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';

// Riot's developer policy prescribes this wording.
const RIOT_NOTICE =
  "Snappick isn't endorsed by Riot Games and doesn't reflect the views or opinions of Riot Games or anyone " +
  'officially involved in producing or managing Riot Games properties. Riot Games, and all associated properties ' +
  'are trademarks or registered trademarks of Riot Games, Inc.';

const LinkRow = ({ url, ...rowProps }) => (
  <SettingsRow
    {...rowProps}
    role="link"
    fill="slate"
    trailing={<AppIcon icon={ExternalLinkIcon} color="textSecondary" />}
    onPress={() => Linking.openURL(url)}
  />
);

const AboutGroup = () => (
  <SettingsGroup title="About">
    <SettingsRow icon={InfoIcon} fill="slate" title="Unofficial fan app" detail={RIOT_NOTICE} />
    <LinkRow
      icon={ChartIcon}
      title="Statistics"
      detail="Scores and builds are derived from ARAM: Mayhem statistics (github.com/czgreat/aramhex-data), CC BY-NC 4.0."
      url="https://github.com/czgreat/aramhex-data"
    />
    <LinkRow
      icon={LicenseIcon}
      title="Statistics license"
      detail="Read the terms of CC BY-NC 4.0"
      url="https://creativecommons.org/licenses/by-nc/4.0/"
    />
  </SettingsGroup>
);

export default AboutGroup;
