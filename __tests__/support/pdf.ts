import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await (await pdf.getPage(1)).getOperatorList();

  const content = {
    text: (await extractText(pdf, { mergePages: true })).text.replace(/\s+/g, ' '),
    imageWidths: [...bytes.toString('latin1').matchAll(/\/Image\s+\/Width (\d+)/g)].map(
      ([, width]) => Number(width),
    ),
    firstPageColours: argsArray
      .filter((_args, index) => fnArray[index] === OPS.setFillRGBColor)
      .flat(),
  };
  await pdf.loadingTask.destroy();
  return content;
}
