interface SliderProps {
  label: string;
  value: number;
  max: number;
  unit: string;
  onChange(value: number): void;
}

export function Slider({ label, value, max, unit, onChange }: SliderProps) {
  return (
    <label className="control">
      <span>{label}</span>
      <input
        type="range"
        min={1}
        max={max}
        value={value}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
      <span className="slider-value">
        {value}
        {unit}
      </span>
    </label>
  );
}
