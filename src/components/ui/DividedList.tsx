import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import Divider from './Divider';

/** Puts a divider between its children. */
export default function DividedList({ children }: { children: ReactNode }) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}
