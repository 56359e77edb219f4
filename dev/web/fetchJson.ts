export async function fetchJson<Reply>(
  url: string,
  method = 'GET',
  body?: object,
): Promise<Reply> {
  const response = await fetch(url, {
    method,
    headers: body && { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}`);
  }
  return response.json();
}
