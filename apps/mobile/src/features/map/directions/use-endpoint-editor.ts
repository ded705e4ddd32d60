import { useState } from 'react';
import type { Endpoint, EndpointName, RoutePlan } from './use-route-plan';

export interface EndpointEdit {
  name: EndpointName;
  source: 'list' | 'map';
}

interface EndpointEditor {
  edit: EndpointEdit | null;
  openEditor: (name: EndpointName, source?: EndpointEdit['source']) => void;
  closeEditor: () => void;
  applyEdit: (endpoint: Endpoint) => void;
}

/** Tracks which endpoint the user is choosing. The list opens by itself when the position turns out to be missing. */
export function useEndpointEditor({ missingEndpoint, setEndpoint }: RoutePlan): EndpointEditor {
  const [edit, setEdit] = useState<EndpointEdit | null>(null);
  const [lastMissingEndpoint, setLastMissingEndpoint] = useState<EndpointName | null>(null);
  if (missingEndpoint !== lastMissingEndpoint) {
    setLastMissingEndpoint(missingEndpoint);
    if (missingEndpoint && !edit) setEdit({ name: missingEndpoint, source: 'list' });
  }

  return {
    edit,
    openEditor: (name, source = 'list') => setEdit({ name, source }),
    closeEditor: () => setEdit(null),
    applyEdit(endpoint) {
      if (edit) setEndpoint(edit.name, endpoint);
      setEdit(null);
    },
  };
}
