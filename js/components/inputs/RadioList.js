import {CardList} from '../layout/Card';
import {CheckRow} from './CheckRow';

/** A choice among a few options that each need a description. */
export function RadioList({options, value, onChange, 'aria-label': ariaLabel}) {
  return (
    <CardList role="radiogroup" aria-label={ariaLabel}>
      {options.map((option) => (
        <CheckRow
          key={option.value}
          role="radio"
          icon={option.icon}
          title={option.label}
          subtitle={option.description}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </CardList>
  );
}
