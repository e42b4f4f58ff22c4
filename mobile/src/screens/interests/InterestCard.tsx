import { getInterestStatus, type Interest, RECEIVED_DIRECTIONS } from '@engawa/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ExpandableText } from '../../components/ExpandableText';
import { useMemberSession } from '../../data/auth/useSession';
import { ClosureNotice } from '../account/ClosureNotice';
import { CounterpartHeading } from './CounterpartHeading';
import { InterestMessage } from './InterestMessage';
import { InterestStatusTag } from './InterestStatusTag';
import { OpenChatButton } from './OpenChatButton';
import { ResponseButtons } from './ResponseButtons';
import { useInterestDateLabel } from './useInterestDateLabel';
import type { InterestResponder } from './useInterestResponse';

interface InterestCardProps {
  interest: Interest;
  responder: InterestResponder;
  now: Date;
}

export function InterestCard({ interest, responder, now }: InterestCardProps): ReactElement {
  const { status: role } = useMemberSession();
  const { companyId, studentId, direction, message } = interest;
  const status = getInterestStatus(interest, now);
  const isReceived = direction === RECEIVED_DIRECTIONS[role];

  return (
    <Card>
      <CounterpartHeading
        interest={interest}
        subtitle={useInterestDateLabel(interest, now)}
        tag={<InterestStatusTag status={status} direction={direction} isReceived={isReceived} />}
      />
      {status === 'pending' && <InterestMessage interest={interest} />}
      {status !== 'pending' && message !== '' && (
        <ExpandableText key={interest.id} text={message} collapsedLineCount={2} />
      )}
      {status === 'pending' && isReceived && (
        <ResponseButtons interest={interest} responder={responder} size="medium" />
      )}
      {status === 'accepted' && (
        <OpenChatButton variant="text" companyId={companyId} studentId={studentId} style={styles.link} />
      )}
      <ClosureNotice closureReason={interest.closureReason} />
    </Card>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginVertical: -10 } });
