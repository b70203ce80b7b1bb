import {generatePDF} from 'react-native-html-to-pdf';
import Print from 'react-native-print';

const US_LETTER_POINTS = {width: 612, height: 792};

export function createPrinter({files, sharer}) {
  let previousJob = Promise.resolve();

  async function runPdfJob(html, consumePdf) {
    const {filePath} = await generatePDF({
      html,
      ...US_LETTER_POINTS,
      padding: 28,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    try {
      await consumePdf(filePath);
    } finally {
      await files.removeFile(filePath);
    }
  }

  /** The converter keeps one request's state in its module, so jobs run one at a time. */
  function enqueuePdfJob(html, consumePdf) {
    const job = previousJob.then(() => runPdfJob(html, consumePdf));
    previousJob = Promise.allSettled([job]);
    return job;
  }

  return {
    printHtml: ({html, name}) => enqueuePdfJob(html, (filePath) => Print.print({filePath, jobName: name})),
    sharePdf: ({html, name}) =>
      enqueuePdfJob(html, (path) =>
        sharer.shareFile({path, name: name.replace(/(\.pdf)?$/, '.pdf'), mime: 'application/pdf'}),
      ),
  };
}
