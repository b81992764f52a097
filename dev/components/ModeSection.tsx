import { type ReactElement, useState } from 'react';

import { DevButton } from './DevButton';
import { DevSection } from './DevSection';
import type { ModeControl } from '../../test/fakes/fakeMode';

interface ModeSectionProps<Mode> {
  title: string;
  modes: readonly Mode[];
  fake: ModeControl<Mode>;
}

export function ModeSection<Mode extends string>({ title, modes, fake }: ModeSectionProps<Mode>): ReactElement {
  const [selectedMode, setSelectedMode] = useState(fake.getMode);

  function selectMode(mode: Mode): void {
    fake.setMode(mode);
    setSelectedMode(mode);
  }

  return (
    <DevSection title={title}>
      {modes.map((mode) => (
        <DevButton key={mode} label={mode} isSelected={mode === selectedMode} onPress={() => selectMode(mode)} />
      ))}
    </DevSection>
  );
}
