import { MissingConnectionError } from '../../api/apiSettings';
import { TemporaryError } from '../../errors';
import { OtherConsumerError } from '../../outbox/exportConsumer';
import { type OfficeContext, readForm, sendPage } from '../http';
import {
  renderErrorPage,
  renderNotFoundPage,
  renderOtherConsumerPage,
  type Retry,
} from '../views/errorPages';

/** A form's fields are carried over, so that what was typed is kept. An upload cannot be. */
async function getRetry(context: OfficeContext): Promise<Retry> {
  const { pathname, search } = new URL(context.req.url);
  const isForm = context.req
    .header('content-type')
    ?.startsWith('application/x-www-form-urlencoded');
  return { path: pathname + search, fields: isForm ? await readForm(context) : undefined };
}

export async function sendErrorPage(
  context: OfficeContext,
  error: unknown,
  retry: Retry,
): Promise<Response> {
  if (error instanceof MissingConnectionError) return context.redirect('/setup', 303);
  if (error instanceof OtherConsumerError) {
    return sendPage(context, renderOtherConsumerPage(error.consumerName), 409);
  }

  const { office } = context.var;
  const page = renderErrorPage(office.describeError(error), retry, office.status.isConnected);
  return sendPage(context, page, error instanceof TemporaryError ? 503 : 422);
}

export async function handleError(error: Error, context: OfficeContext): Promise<Response> {
  return sendErrorPage(context, error, await getRetry(context));
}

export function handleNotFound(context: OfficeContext): Promise<Response> {
  return sendPage(context, renderNotFoundPage(), 404);
}
