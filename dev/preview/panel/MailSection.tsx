import { useEffect, useState, type FC } from 'react';

interface Mail {
  id: string;
  to: string;
  subject: string;
  text: string;
}

const POLL_INTERVAL_MS = 2000;
const SHOWN_MAIL_COUNT = 5;

export const MailSection: FC = () => {
  const [mails, setMails] = useState<Mail[]>([]);

  useEffect(() => {
    const loadMails = async () => {
      const response = await fetch('/api/dev/mail/messages').catch(() => null);
      if (response?.ok) {
        setMails((await response.json()).results.slice(0, SHOWN_MAIL_COUNT));
      }
    };
    const timer = setInterval(loadMails, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Mail</h2>
      {mails.length === 0 && <small>Codes and notices that the server sends appear here.</small>}
      {mails.map(({ id, to, subject, text }, index) => (
        <details key={id} open={index === 0}>
          <summary>
            {subject} <small>to {to}</small>
          </summary>
          {text.split('\n\n').map(paragraph => (
            <p key={paragraph}>{paragraph}</p>
          ))}
        </details>
      ))}
    </section>
  );
};
