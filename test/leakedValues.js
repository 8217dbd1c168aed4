export const LEAKED = /\b(undefined|NaN|null|Infinity)\b|\[object /;
/** What is read on a screen, read out, or drawn. */
const SHOWN_PROPS = ['children', 'aria-label', 'aria-valuetext', 'd'];

export const leaks = [];

/** React's JSX runtime, noting in `leaks` each element that would show a value which was never meant for people. */
export function watchedRuntime(runtime) {
  const watch =
    create =>
    (type, props, ...rest) => {
      for (const shown of SHOWN_PROPS.flatMap(name => props[name]))
        if (['string', 'number'].includes(typeof shown) && LEAKED.test(shown))
          leaks.push(`A screen showed "${shown}"`);
      return create(type, props, ...rest);
    };
  return { ...runtime, jsx: watch(runtime.jsx), jsxs: watch(runtime.jsxs) };
}
