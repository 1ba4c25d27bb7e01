import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Services } from '@lib/services/Services';

import { AppRoot } from '../AppRoot';
import type { FakeServices } from './fakes/services';
import { DevMenu } from './DevMenu';
import { loadScenario } from './scenarios/loadScenario';
import type { ScenarioName } from './scenarios/scenarios';
import type { SwitchStore } from './switches';

interface DevRootProps {
  services: Services;
  fakes: FakeServices;
  switchStore: SwitchStore;
  isMenuShown: boolean;
  /** The app launches once this has resolved. */
  preparation: Promise<void>;
}

export function DevRoot({ services, fakes, switchStore, isMenuShown, preparation }: DevRootProps) {
  const [isLaunched, setIsLaunched] = useState(false);

  useEffect(() => {
    void preparation.then(() => setIsLaunched(true));
  }, [preparation]);

  async function relaunchWithScenario(scenario: ScenarioName) {
    setIsLaunched(false);
    fakes.billing.clearPurchase();
    await loadScenario(services, scenario);
    setIsLaunched(true);
  }

  return (
    <View style={styles.root}>
      {isLaunched && <AppRoot services={services} />}
      {isMenuShown && (
        <DevMenu
          fakes={fakes}
          switchStore={switchStore}
          onLoadScenario={(scenario) => void relaunchWithScenario(scenario)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
