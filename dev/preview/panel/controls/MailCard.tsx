import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { PANEL_MAIL_PATH, type PanelMail } from '../../panel-api';
import { Card } from '../parts/Card';
import { CopyButton } from '../parts/CopyButton';
import { ErrorMessage } from '../parts/ErrorMessage';

const LISTED_MAIL_COUNT = 3;

async function fetchRecentMail(): Promise<PanelMail[]> {
  const { data } = await axios.get<PanelMail[]>(PANEL_MAIL_PATH);
  return data.slice(-LISTED_MAIL_COUNT).reverse();
}

export function MailCard() {
  const { data: mails = [], error } = useQuery({
    queryKey: [PANEL_MAIL_PATH],
    queryFn: fetchRecentMail,
  });
  const [latestMail] = mails;
  const code = latestMail?.code;

  return (
    <Card title="Caught mail">
      <ErrorMessage error={error} />
      {!latestMail && (
        <p className="empty">
          Enter a test login on the phone. Its sign-in code appears here.
        </p>
      )}
      {code && (
        <div key={code} className="row">
          <div>
            <p className="code">{code}</p>
            <p className="muted">Sign-in code for {latestMail?.to}</p>
          </div>
          <CopyButton text={code} />
        </div>
      )}
      {mails.map(({ to, subject, text }) => (
        <details key={to + subject}>
          <summary>{subject}</summary>
          <p className="muted multiline">{`To: ${to}\n\n${text}`}</p>
        </details>
      ))}
    </Card>
  );
}
