import { Text } from 'react-native';
import { leaks } from './leakedValues';

test('any element that shows a leaked value is noted, which fails its test', () => {
  const [none] = [];
  const elements = [
    <Text>{`15 min of ${none}`}</Text>,
    <Text>Mean {0 / 0}</Text>,
    <Text aria-label={`as of ${null}`}>Annulled {none}</Text>,
  ];
  expect(leaks.splice(0)).toEqual(
    ['15 min of undefined', 'NaN', 'as of null'].map(words => `A screen showed "${words}"`),
  );
  expect(elements).toHaveLength(3);
});
