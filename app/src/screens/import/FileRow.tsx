import type { ReactNode } from 'react';

import { IconTile, type Tone } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';

interface FileRowProps {
  name: string;
  detail?: string;
  tone?: Tone;
  trailing?: ReactNode;
}

export function FileRow({ name, detail, tone = 'primary', trailing }: FileRowProps) {
  return (
    <ListRow
      title={name}
      subtitle={detail}
      isSingleLine
      leading={<IconTile icon="document-text" tone={tone} />}
      trailing={trailing}
    />
  );
}
