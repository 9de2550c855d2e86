import { render, screen, userEvent } from '@testing-library/react-native';
import { createRef } from 'react';
import { CodeInput } from '../../src/components/fields/CodeInput';

test.each([' 123 456', '१२३४५६', '১২৩৪৫৬'])(
  'reads the pasted code %p as 123456',
  async text => {
    const onFilled = jest.fn();
    render(
      <CodeInput
        ref={createRef()}
        label="Code"
        length={6}
        onFilled={onFilled}
      />,
    );

    await userEvent.paste(screen.getByLabelText('Code'), text);

    expect(onFilled).toHaveBeenCalledWith('123456');
  },
);
