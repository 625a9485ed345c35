// React Native's fetch gives no progress, so a long download uses XMLHttpRequest.
// Gives { status, text }. It rejects when the connection fails or `signal` aborts it.
export function downloadText (url, { headers, signal, onProgress }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest()
    request.onprogress = ({ loaded, total }) => onProgress({ loaded, total: total > 0 ? total : null })
    request.onload = () => resolve({ status: request.status, text: request.responseText })
    request.onerror = request.onabort = () => reject(new Error('The download stopped'))
    signal.addEventListener('abort', () => request.abort())
    request.open('GET', url)
    request.withCredentials = false
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value))
    request.send()
  })
}
