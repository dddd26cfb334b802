use anyhow::Context;
use async_trait::async_trait;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};

/// A plain-text mail.
#[derive(Clone, Debug)]
pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub text: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send(&self, mail: &Mail) -> anyhow::Result<()>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(url: &str, sender: &str) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(url).context("STERNA_SMTP_URL is invalid")?;
        let sender = sender.parse().with_context(|| format!("STERNA_MAIL_SENDER {sender:?} is invalid"))?;
        Ok(Self { transport: transport.build(), sender })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, mail: &Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(mail.recipient.parse()?)
            .subject(&mail.subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.text.clone())?;
        // The server's reply can quote the recipient, so only its status code goes into the error.
        self.transport.send(message).await.map_err(|error| match error.status() {
            Some(code) => anyhow::anyhow!("the SMTP server answered {code}"),
            None => error.into(),
        })?;
        Ok(())
    }
}
