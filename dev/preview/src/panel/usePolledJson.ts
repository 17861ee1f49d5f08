import { useEffect, useState } from "react";

/** The latest JSON at url. A failed request keeps the previous value until the next poll. */
export function usePolledJson<Value>(url: string | null, intervalMs: number): Value | undefined {
  const [result, setResult] = useState<{ url: string; value: Value }>();

  useEffect(() => {
    if (!url) return;
    const abortController = new AbortController();
    async function pollUrl(targetUrl: string): Promise<void> {
      // The query exempts the request from the simulated phone's offline mode.
      const request = fetch(`${targetUrl}?panel`, { signal: abortController.signal });
      const response = await request.catch(() => null);
      if (response?.ok) setResult({ url: targetUrl, value: await response.json() });
    }
    void pollUrl(url);
    const timer = setInterval(() => void pollUrl(url), intervalMs);
    return () => {
      clearInterval(timer);
      abortController.abort();
    };
  }, [url, intervalMs]);

  return result?.url === url ? result.value : undefined;
}
