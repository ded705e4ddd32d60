import type { ReactNode } from 'react';
import { ContentPlaceholder } from '../../components/content-placeholder';
import { Screen, ScrollBody } from '../../ui/screen';

/** Takes the position of a map screen while its content is being read (undefined) or is missing (null). */
export function MapPlaceholderScreen({ content, header }: { content: null | undefined; header: ReactNode }) {
  return (
    <Screen>
      {content === null && (
        <>
          {header}
          <ScrollBody>
            <ContentPlaceholder />
          </ScrollBody>
        </>
      )}
    </Screen>
  );
}
