// Reviewing a preset set and adopting the parts of it that apply.
import {
  presetSetIds,
  presetSets,
  requirementRoutes,
  titleKey,
  type PresetSetId,
  type RequirementRule,
} from '@fleet/core/compliance';
import { useState } from 'react';
import { Badge, Banner, Button, Chip, Row, RowGroup, Screen } from '@/components/ui';
import { checkLooks } from '@/constants/compliance';
import { useApiMutation } from '@/lib/api';
import { countOf } from '@/lib/format';
import { useRequirements } from '@/lib/hooks/compliance';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { Tick } from '../overview/CheckRow';
import { NOT_LEGAL_ADVICE } from './describe';
import { RequirementRow } from './RequirementRow';

export function PresetsScreen() {
  const [set, setSet] = useState<PresetSetId>('general');
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const existing = useRequirements().data?.items ?? [];
  const adopt = useApiMutation(requirementRoutes.adopt);

  const isAdopted = ({ title, subject }: RequirementRule) =>
    existing.some((rule) => rule.subject === subject && titleKey(rule.title) === titleKey(title));
  const titles = presetSets[set].rules
    .filter((rule) => !isAdopted(rule) && !leftOut.includes(rule.title))
    .map(({ title }) => title);
  const toggle = (title: string) =>
    setLeftOut(
      leftOut.includes(title) ? leftOut.filter((each) => each !== title) : [...leftOut, title],
    );
  function onSuccess() {
    toast(`${countOf(titles.length, 'requirement')} adopted`);
    goBack('/requirements');
  }

  return (
    <Screen
      title="Presets"
      width="form"
      backTo="/requirements"
      needs="manageRules"
      footer={
        <Button
          label={
            presetSets[set].rules.every(isAdopted)
              ? 'All adopted'
              : `Adopt ${countOf(titles.length, 'requirement')}`
          }
          disabled={titles.length === 0}
          busy={adopt.isPending}
          onPress={() => adopt.mutate({ body: { set, titles } }, { onSuccess })}
        />
      }
    >
      <Row wrap>
        {presetSetIds.map((id) => (
          <Chip
            key={id}
            label={presetSets[id].name}
            selected={id === set}
            onPress={() => setSet(id)}
          />
        ))}
      </Row>
      <Banner text={NOT_LEGAL_ADVICE} />
      <RowGroup footer="Each shows as missing until it has a record or a due date. You can edit them afterwards.">
        {presetSets[set].rules.map((rule) => (
          <RequirementRow
            key={rule.title}
            rule={rule}
            trailing={isAdopted(rule) && <Badge {...checkLooks.done} label="Adopted" />}
            action={
              !isAdopted(rule) && (
                <Tick
                  label={rule.title}
                  checked={titles.includes(rule.title)}
                  onPress={() => toggle(rule.title)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
