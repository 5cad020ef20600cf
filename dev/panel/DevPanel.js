import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../src/components/common/AppText';
import Banner from '../../src/components/common/Banner';
import Button from '../../src/components/common/Button';
import Section from '../../src/components/common/Section';
import SegmentedControl from '../../src/components/common/SegmentedControl';
import SplitRow from '../../src/components/common/SplitRow';
import { CameraIcon, InfoIcon } from '../../src/theme/icons';
import { SPACING } from '../../src/theme/layout';
import SwitchRow from './SwitchRow';

const PERMISSION_LABELS = { undetermined: 'Ask', granted: 'Granted', denied: 'Denied' };

const scrollIntoView = (element) => {
  element?.scrollIntoView({ block: 'nearest' });
};

const DevPanel = ({ devTools }) => {
  const { switches, hostSwitches, screenshot, notice, isBusy } = useStore(devTools.store);
  const bindSwitch = (name) => ({ value: switches[name], onChange: (value) => devTools.setSwitch(name, value) });
  const bindFault = (fault) => ({
    value: hostSwitches.fault === fault,
    onChange: (isOn) => devTools.syncHostSwitches({ fault: isOn ? fault : 'none' }),
  });

  useEffect(() => {
    devTools.syncHostSwitches();
  }, [devTools]);

  return (
    <View style={styles.stack}>
      {notice && (
        <View key={notice.message} ref={scrollIntoView}>
          <Banner icon={InfoIcon} {...notice} />
        </View>
      )}
      <Button label="Open screenshot" icon={CameraIcon} onPress={devTools.openScreenshot} />
      <AppText variant="caption" color={screenshot ? 'accent' : 'textSecondary'} isCentered>
        {screenshot
          ? `The camera shows ${screenshot.fileName} for one scan.`
          : 'Replaces the sample for one scan, read with real OCR.'}
      </AppText>
      {screenshot && <Button variant="plain" label="Remove screenshot" onPress={devTools.removeScreenshot} />}

      <Section title="Camera permission">
        <SegmentedControl
          labels={PERMISSION_LABELS}
          selectedValue={switches.cameraPermission}
          onChange={(permission) => devTools.setSwitch('cameraPermission', permission)}
        />
      </Section>

      <Section title="Camera">
        <SplitRow>
          <SwitchRow label="No camera" {...bindSwitch('isCameraMissing')} />
          <SwitchRow label="Glare" {...bindSwitch('hasGlare')} />
          <SwitchRow label="Four cards" {...bindSwitch('hasFourCards')} />
        </SplitRow>
      </Section>

      <Section title="Next update check">
        <SplitRow>
          <SwitchRow
            label="New patch"
            value={hostSwitches.hasNewPatch}
            onChange={(hasNewPatch) => devTools.syncHostSwitches({ hasNewPatch })}
          />
          <SwitchRow label="Slow download" {...bindFault('delay')} />
          <SwitchRow label="Error 500" {...bindFault('serverError')} />
          <SwitchRow label="Bad checksum" {...bindFault('wrongChecksum')} />
        </SplitRow>
      </Section>

      <Section title="Stored data">
        <SwitchRow label="Fail database writes" {...bindSwitch('shouldFailWrites')} />
        <View style={styles.stack}>
          <SplitRow>
            <Button variant="outline" label="Seed history" disabled={isBusy} onPress={devTools.seedHistory} />
            <Button variant="outline" label="Age match 3 h" disabled={isBusy} onPress={devTools.ageActiveMatch} />
          </SplitRow>
          <Button variant="outline" label="Reset all data" disabled={isBusy} onPress={devTools.resetAllData} />
        </View>
      </Section>
    </View>
  );
};

export default DevPanel;

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
});
