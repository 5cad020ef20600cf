import { useState } from 'react';
import ConfirmSheet from '../components/common/ConfirmSheet';
import SaveErrorBanner from '../components/common/SaveErrorBanner';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import AboutGroup from '../components/settings/AboutGroup';
import GameDataGroup from '../components/settings/GameDataGroup';
import SettingsGroup from '../components/settings/SettingsGroup';
import SettingsRow from '../components/settings/SettingsRow';
import SwitchRow from '../components/settings/SwitchRow';
import { useCheckForUpdate } from '../hooks/useCheckForUpdate';
import { findFailedMutation } from '../queries/mutations/findFailedMutation';
import { useClearHistory } from '../queries/mutations/useClearHistory';
import { useUpdateAnalyticsEnabled } from '../queries/mutations/useUpdateAnalyticsEnabled';
import { useAnalyticsEnabled } from '../queries/useAnalyticsEnabled';
import { useHistorySummary } from '../queries/useHistorySummary';
import { useGameDataStore } from '../store/gameDataStore';
import { ChartIcon, DeleteIcon, LockIcon } from '../theme/icons';
import { formatCount } from '../utils/text';

const PRIVACY_SUMMARY =
  'Photos are read on this phone and are never saved or sent. Your history stays here too. The text reader, ' +
  "Google's ML Kit, sends Google its own usage metrics, never images, and that can't be turned off.";

const SettingsScreen = () => {
  const dataState = useGameDataStore();
  const checkForUpdate = useCheckForUpdate();
  const { data: isAnalyticsEnabled } = useAnalyticsEnabled();
  const gameCount = useHistorySummary().data?.gameCount ?? 0;
  const updateAnalyticsEnabled = useUpdateAnalyticsEnabled();
  const clearHistory = useClearHistory();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const failedMutation = findFailedMutation(clearHistory, updateAnalyticsEnabled);

  return (
    <Screen
      header={<ScreenHeader title="Settings" />}
      footer={failedMutation && <SaveErrorBanner mutation={failedMutation} />}
    >
      <GameDataGroup dataState={dataState} onCheckForUpdate={checkForUpdate} />
      <SettingsGroup title="Privacy">
        <SettingsRow icon={LockIcon} fill="teal" title="Private by design" detail={PRIVACY_SUMMARY} />
        <SwitchRow
          icon={ChartIcon}
          fill="orange"
          title="Share usage data"
          detail="Anonymous analytics and error counts. No location, scanned text or games."
          isOn={isAnalyticsEnabled}
          onChange={updateAnalyticsEnabled.mutate}
        />
        <SettingsRow
          icon={DeleteIcon}
          fill={gameCount > 0 ? 'red' : 'slate'}
          title="Clear history"
          detail={`${formatCount(gameCount, 'game')} on this phone`}
          disabled={gameCount === 0}
          onPress={() => setIsSheetVisible(true)}
        />
      </SettingsGroup>
      <AboutGroup />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title="Clear your history?"
        message="Every finished game is deleted from this phone. This can't be undone."
        confirmLabel="Delete all games"
        onConfirm={() => clearHistory.mutate()}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
};

export default SettingsScreen;
