import startCase from 'lodash/startCase';
import { Fragment, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { Chip, ChipGroup } from '@components/ui/Chip';
import { ChipChoice } from '@components/ui/ChipChoice';
import { Icon } from '@components/ui/Icon';
import { SectionHeader } from '@components/ui/SectionHeader';
import { PAGE_INSET, palettes, radius, spacing } from '@constants/theme';

import type { FakeServices } from './fakes/services';
import { SCENARIO_NAMES, type ScenarioName } from './scenarios/scenarios';
import { SWITCH_NAMES, switchesSchema, type SwitchStore } from './switches';

interface DevMenuProps {
  fakes: FakeServices;
  switchStore: SwitchStore;
  onLoadScenario: (scenario: ScenarioName) => void;
}

export function DevMenu({ fakes, switchStore, onLoadScenario }: DevMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const switches = useStore(switchStore);
  const closeMenu = () => setIsOpen(false);
  const createHandler = (action: () => void) => () => {
    closeMenu();
    action();
  };

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Icon name="flask-outline" size={14} color={palettes.light.text.onFill} />
      </Pressable>
    );
  }
  return (
    <Modal presentationStyle="pageSheet" onRequestClose={closeMenu}>
      <ScrollView style={styles.page} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="screenTitle">
          Dev menu
        </AppText>
        <SectionHeader title="Replace all data with a scenario" />
        <ChipGroup>
          {SCENARIO_NAMES.map((name) => (
            <Chip
              key={name}
              label={startCase(name)}
              onPress={createHandler(() => onLoadScenario(name))}
            />
          ))}
        </ChipGroup>
        {SWITCH_NAMES.map((name) => (
          <Fragment key={name}>
            <SectionHeader title={name} />
            <ChipChoice
              label={name}
              options={switchesSchema.shape[name]
                .unwrap()
                .options.map((value) => ({ value, label: startCase(value) }))}
              value={switches[name]}
              onChange={(value) => switchStore.setState({ [name]: value })}
            />
          </Fragment>
        ))}
        <SectionHeader title="Subscription" />
        <ChipGroup>
          <Chip label="Start Pro" onPress={createHandler(() => fakes.billing.subscribe())} />
          <Chip label="Let Pro lapse" onPress={createHandler(() => fakes.billing.lapse())} />
        </ChipGroup>
        <Button label="Close" variant="tinted" onPress={closeMenu} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    left: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
    borderTopRightRadius: radius.field,
    borderBottomRightRadius: radius.field,
    backgroundColor: palettes.light.scrim,
  },
  page: { backgroundColor: palettes.light.page },
  content: { gap: spacing.sm, padding: PAGE_INSET, paddingVertical: spacing.xxl * 2 },
});
