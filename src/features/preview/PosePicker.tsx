import Armchair from 'lucide-react-native/icons/armchair';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Rabbit from 'lucide-react-native/icons/rabbit';
import type { ReactElement } from 'react';

import type { PoseId } from '../../rendering/SkinViewer';
import { type IconOption, IconRadioGroup } from '../../ui/IconRadioGroup';

const POSE_OPTIONS: IconOption<PoseId>[] = [
  { value: 'stand', label: 'Stand', icon: PersonStanding },
  { value: 'walk', label: 'Walk', icon: Footprints },
  { value: 'wave', label: 'Wave', icon: Hand },
  { value: 'run', label: 'Run', icon: Rabbit },
  { value: 'sit', label: 'Sit', icon: Armchair },
  { value: 'cheer', label: 'Cheer', icon: PartyPopper },
];

interface PosePickerProps {
  value: PoseId;
  onChange: (poseId: PoseId) => void;
}

export function PosePicker({ value, onChange }: PosePickerProps): ReactElement {
  return <IconRadioGroup label="Pose" options={POSE_OPTIONS} value={value} onChange={onChange} />;
}
