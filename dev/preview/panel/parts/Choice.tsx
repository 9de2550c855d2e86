interface ChoiceProps<Value> {
  label: string;
  value: Value;
  /** Maps each option's label to its value. */
  options: Record<string, NoInfer<Value>>;
  onChange(value: Value): void;
}

export function Choice<Value>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <div className="control" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
