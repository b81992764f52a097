import type { ReactElement } from 'react';

import { DevButton } from './DevButton';
import { DevSection } from './DevSection';
import { ModeSection } from './ModeSection';
import { ThemedText } from '../../src/components/common/ThemedText';
import { HEALTH_STORE_MODES } from '../../test/fakes/healthStore';
import { KEY_VALUE_STORE_MODES } from '../../test/fakes/keyValueStore';
import { WATCH_INBOX_MODES } from '../../test/fakes/watchInbox';
import { BILLING_MODES } from '../billing';
import { corruptCurrentMonth, corruptNewestSession, deliverNewWorkout, deliverPickedFile } from '../devActions';
import type { LoadedScenario } from '../loadScenario';
import { MAIL_MODES } from '../mailComposer';
import { SCENARIO_NAMES, type ScenarioName, SCENARIOS } from '../scenarios';

interface DevMenuProps {
  scenario: LoadedScenario;
  onSwitchScenario: (name: ScenarioName) => void;
  onRelaunch: () => void;
}

export function DevMenu({ scenario, onSwitchScenario, onRelaunch }: DevMenuProps): ReactElement {
  const { services } = scenario;
  const { watchInbox } = services;
  return (
    <>
      <ThemedText preset="section">Dev menu</ThemedText>
      <DevSection title="Scenario">
        {SCENARIO_NAMES.map((name) => (
          <DevButton
            key={name}
            label={SCENARIOS[name].label}
            isSelected={name === scenario.name}
            onPress={() => onSwitchScenario(name)}
          />
        ))}
      </DevSection>
      <DevSection title="Deliver from the watch">
        <DevButton label="New workout" onPress={() => deliverNewWorkout(services)} />
        <DevButton label="Session file…" onPress={() => void deliverPickedFile(services)} />
        <DevButton label="Truncated file" onPress={() => watchInbox.deliverFile('{"schemaVersion":1,"sess')} />
        <DevButton label="Newer version" onPress={() => watchInbox.deliverFile('{"schemaVersion":2}')} />
      </DevSection>
      <DevSection title="Phone">
        <DevButton label="Relaunch" onPress={onRelaunch} />
        <DevButton label="Corrupt this month" onPress={() => void corruptCurrentMonth(services).then(onRelaunch)} />
        <DevButton
          label="Corrupt newest session"
          onPress={() => void corruptNewestSession(services).then(onRelaunch)}
        />
        <DevButton
          label="Unpair watch"
          onPress={() => watchInbox.setStatus({ isPaired: false, isWatchAppInstalled: false })}
        />
      </DevSection>
      <ModeSection title="Storage" modes={KEY_VALUE_STORE_MODES} fake={services.keyValueStore} />
      <ModeSection title="Health" modes={HEALTH_STORE_MODES} fake={services.healthStore} />
      <ModeSection title="Watch inbox" modes={WATCH_INBOX_MODES} fake={watchInbox} />
      <ModeSection title="Billing" modes={BILLING_MODES} fake={services.billing} />
      <ModeSection title="Mail" modes={MAIL_MODES} fake={services.mailComposer} />
    </>
  );
}
