import type { Tone } from '../../constants/theme';
import type { QuizQuestionType } from '../../services/generated';
import { toggleOption } from '../../services/quiz/answers';
import { OptionTile } from './OptionTile';

interface OptionPickerProps {
  type: QuizQuestionType;
  options: string[];
  selectedIndexes: number[];
  tone: Tone;
  onChange: (selectedIndexes: number[]) => void;
}

export function OptionPicker({
  type,
  options,
  selectedIndexes,
  tone,
  onChange,
}: OptionPickerProps) {
  return options.map((text, index) => (
    <OptionTile
      key={index}
      type={type}
      text={text}
      tone={selectedIndexes.includes(index) ? tone : undefined}
      onPress={() => onChange(toggleOption(type, selectedIndexes, index))}
    />
  ));
}
