interface TabsProps<Name> {
  label: string;
  names: readonly Name[];
  selectedName: Name;
  onSelect(name: NoInfer<Name>): void;
}

export function Tabs<Name extends string>({
  label,
  names,
  selectedName,
  onSelect,
}: TabsProps<Name>) {
  return (
    <nav className="tabs" aria-label={label}>
      {names.map(name => (
        <button
          key={name}
          aria-current={name === selectedName}
          onClick={() => onSelect(name)}
        >
          {name}
        </button>
      ))}
    </nav>
  );
}
