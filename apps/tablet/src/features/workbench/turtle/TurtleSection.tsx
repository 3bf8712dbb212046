import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Share from 'lucide-react-native/icons/share';
import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactNode } from 'react';
import { Button, IconButton, Notice, SheetBody, showSheet } from '../../../components';
import { useKeyboardHeight, useWindowLayout } from '../../../hooks';
import { countOf, describeError } from '../../../services';
import { shareText } from '../../files';
import { getScriptStem, type Job, type JobPartProps } from '../../jobs';
import { Panel } from '../Panel';
import { limitForDisplay } from './display-limits';
import { MOST_MARKS, type Picture } from './drawing';
import { usePicture } from './drawing-store';
import { PictureView } from './PictureView';
import { toSvgFile } from './svg-file';

const TITLE = 'Turtle picture';
const FULL = `The picture is full. What comes after the first ${countOf(MOST_MARKS, 'mark')} is left out.`;
const PARTLY_DISPLAYED = 'There are too many shapes to show here. Share picture includes the rest.';

/** Shares of the window's height. */
const HEIGHT_IN_JOB = 0.38;
const HEIGHT_ENLARGED = 0.66;
const WIDTH_ENLARGED = 1000;

function sharePicture(job: Job, picture: Picture): Promise<void> {
  const name = getScriptStem(job) || 'turtle';
  return shareText(`${name}.svg`, toSvgFile(picture));
}

function Enlarged({ job, onClose }: JobPartProps & { onClose(): void }): ReactNode {
  const { height } = useWindowLayout();
  const { shown: picture } = usePicture(job);
  return (
    <SheetBody
      title={TITLE}
      icon={Turtle}
      footer={<Button label="Done" variant="plain" onPress={onClose} />}
    >
      {picture && <PictureView picture={picture} height={height * HEIGHT_ENLARGED} />}
    </SheetBody>
  );
}

function enlarge(job: Job): Promise<void> {
  return showSheet((close) => <Enlarged job={job} onClose={() => close()} />, {
    label: TITLE,
    width: WIDTH_ENLARGED,
  });
}

export function TurtleSection({ job }: JobPartProps): ReactNode {
  const availableHeight = useWindowLayout().height - useKeyboardHeight();
  const { shown: picture, error } = usePicture(job);
  if (error) {
    const message = `The picture could not be read. ${describeError(error)}`;
    return <Notice strip tone="error" message={message} />;
  }
  if (!picture) return null;
  const isPartlyDisplayed = limitForDisplay(picture) !== picture;
  const actions = (
    <>
      <IconButton
        label="Enlarge picture"
        icon={Maximize2}
        iconSize={18}
        onPress={() => enlarge(job)}
      />
      <IconButton
        label="Share picture"
        icon={Share}
        iconSize={18}
        onPress={() => sharePicture(job, picture)}
      />
    </>
  );
  return (
    <Panel title="Turtle" actions={actions}>
      {picture.overflowed && <Notice strip tone="warning" message={FULL} />}
      {isPartlyDisplayed && <Notice strip tone="warning" message={PARTLY_DISPLAYED} />}
      <PictureView picture={picture} height={availableHeight * HEIGHT_IN_JOB} />
    </Panel>
  );
}
