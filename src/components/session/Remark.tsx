import type { ReactElement } from 'react';
import { Words } from '../typography/Words';

/** A sentence with a bold lead, such as "Serve: ...". Without text it draws nothing. */
export function Remark({ lead, text }: { lead: string; text: string | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <Words>
      <Words as="strong" tone="soft">{`${lead}: `}</Words>
      {text}
    </Words>
  );
}
