// Invented American household papers, labelled as in frenchLayouts.ts.
export const americanHousehold: Record<string, [string, unknown[]]> = {
  'budget billing': [
    `Prairie Gas Company | | Bill date: 02/09/2026
     PO Box 10, Omaha, NE 68101 | | Due date: 03/02/2026
     Previous balance | $95.00
     Payment received | -$95.00
     Budget billing amount | $95.00
     Total amount due | $95.00
     Actual account balance | $212.40
     Total current charges | $164.10`,
    ['Prairie Gas Company', 16410, 'USD', '2026-02-09'],
  ],
  'a bill paid by autopay': [
    `Lark Wireless | | Issue date: Mar 14, 2026
     larkwireless.com | | Account number: 1234
     # Hi Dana, here's your bill for March.
     Your last bill | $142.10
     Payment, Mar 02 - Thank you! | -$142.10
     Plans | $120.00
     Devices | $25.30
     AutoPay of $145.30 is scheduled for Apr 2, 2026`,
    ['Lark Wireless', 14530, 'USD', '2026-03-14'],
  ],
  'a net and a gross amount, the gross being for late payers': [
    `Elk River Water District | | # WATER BILL
     PO Box 10, Elkton, KY 42220 | | Billing date: 03/28/2026
     Water | 41.20
     Sewer | 22.00
     Net amount due | Due date | Gross amount
     $63.20 | 04/15/2026 | $69.52
     A 10% penalty is added after the due date.`,
    ['Elk River Water District', 6320, 'USD', '2026-03-28'],
  ],
  'amounts before and after a date': [
    `Elk River Water District | | # WATER BILL
     PO Box 10, Elkton, KY 42220 | | Billing date: 03/28/2026
     Water | 41.20
     Sewer | 22.00
     Amount due by due date | $63.20
     After 04/15/2026 pay | $69.52
     After 04/15/2026 amount due | $69.52`,
    ['Elk River Water District', 6320, 'USD', '2026-03-28'],
  ],
  'a mortgage statement': [
    `Harbor Home Loans | | # Mortgage Statement
     PO Box 10, Dallas, TX 75201 | | Statement Date: 03/16/2026
     | | Payment Due Date | 04/01/2026
     | | Amount Due | $1,669.71
     If payment is received after 04/16/2026, a $60.00 late fee will be charged.
     Outstanding Principal | $264,776.43 | Principal | $386.46
     Interest Rate | 4.75% | Interest | $1,048.07
     Escrow Balance | $1,410.00 | Escrow (Taxes and Insurance) | $235.18
     | | Regular Monthly Payment | $1,669.71
     Unpaid Principal Balance | $264,776.43 | Total Amount Due | $1,669.71
     | Paid Last Month | Paid Year to Date
     Principal | $384.93 | $1,150.25
     Total | $1,669.71 | $5,009.13`,
    ['Harbor Home Loans', 166971, 'USD', '2026-03-16'],
  ],
  'a card statement': [
    `First Plains Bank | | Opening/Closing Date | 02/04/26 - 03/03/26
     www.firstplainsbank.com
     Previous Balance | $410.00 | New Balance | $612.33
     Payments, Credits | -$410.00 | Minimum Payment Due | $35.00
     Purchases | $612.33 | Payment Due Date | 03/28/26
     Cash Advances | $0.00
     Credit Access Line | $5,000
     Available Credit | $4,387`,
    ['First Plains Bank', null, null, '2026-03-03', 'other'],
  ],
  'a retirement account statement': [
    `Keel Investments | | # Retirement Savings Statement
     PO Box 10, Boston, MA 02101 | | January 1, 2026 - March 31, 2026
     Your Total Account Value | $13,100.00
     Opening Value | $12,000.00
     Employer Contributions | $600.00
     Investment Gain | $500.00
     Total | $13,100.00`,
    ['Keel Investments', null, null, '2026-03-31', 'other'],
  ],
  'a property tax bill in two instalments': [
    `Alder County Tax Collector | | # 2026 Secured Property Tax Bill
     PO Box 10, Alder, CA 95501 | | Bill date: 10/01/2026
     Parcel number 001-22 | Assessed value | $310,000
     1st Installment | 2nd Installment | Total Taxes Due
     $1,705.00 | $1,705.00 | $3,410.00
     Amount due by 12/10/2026 | $1,705.00
     Amount due by 04/10/2027 | $1,705.00`,
    ['Alder County Tax Collector', 341000, 'USD', '2026-10-01', 'tax'],
  ],
  'a yearly statement of benefits for tax': [
    `# FORM SSA-1099 - SOCIAL SECURITY BENEFIT STATEMENT
     Box 1. Name | Box 3. Benefits Paid in 2026
     DANA REYES | $21,000.00`,
    [null, null, null, null, 'tax'],
  ],
  'an explanation of benefits': [
    `Summit Health Plan | | # Explanation of Benefits
     PO Box 10, Denver, CO 80201 | | Statement date: 04/06/2026
     THIS IS NOT A BILL
     Total billed | $480.00
     Plan discount | $200.00
     Plan paid | $240.00
     Deductible | $0.00
     What you owe | $40.00`,
    ['Summit Health Plan', null, null, '2026-04-06', 'insurance'],
  ],
  'several invoices in one file': [
    `Alder Plumbing LLC | | # Invoice
     1 Main St, Topeka, KS 66601 | | Invoice date: 03/16/2026
     Invoice number: 101
     Bill to
     Dana Reyes
     Tap | $80.00
     Invoice total | $80.00
     ---
     Alder Plumbing LLC | | # Invoice
     1 Main St, Topeka, KS 66601 | | Invoice date: 04/16/2026
     Invoice number: 102
     Subtotal | $300.00
     Sales tax | $24.00
     Invoice total | $324.00
     Amount due | $324.00`,
    ['Alder Plumbing LLC', 8000, 'USD', '2026-03-16'],
  ],
  'a hospital bill after insurance': [
    `Mercy Valley Hospital | | # Statement
     PO Box 10, Dayton, OH 45401 | | Statement Date: 03/16/2026
     Total Charges | $2,400.00
     Insurance Payments | -$1,500.00
     Adjustments | -$700.00
     Patient Responsibility | $200.00
     Minimum Amount Due | $50.00`,
    ['Mercy Valley Hospital', 20000, 'USD', '2026-03-16'],
  ],
  'an insurance bill with a choice of payments': [
    `Prairie Mutual Insurance Company | | # Insurance Bill
     PO Box 10, Omaha, NE 68101 | | Date prepared: 03/16/2026
     Policy number 12 | Policy period 04/01/2026 to 10/01/2026
     Pay in full | Minimum due | Due date
     $612.00 | $102.00 | 04/01/2026`,
    ['Prairie Mutual Insurance Company', 61200, 'USD', '2026-03-16', 'insurance'],
  ],
  'a bill that gives its total in a greeting': [
    `Lark Wireless | | Billing period: Feb 11 - Mar 10, 2026
     larkwireless.com | | Invoice: 1234
     # Your March bill is $145.30
     It's due on Apr 2, 2026.`,
    ['Lark Wireless', 14530, 'USD', null],
  ],
  'a pay stub with no title': [
    `Fern & Field LLC
     1 Main St, Topeka, KS 66601
     Pay Period: 05/01/26 to 05/15/26 | Check Date: 05/20/26 Check #: 1001
     EARNINGS | THIS PERIOD ($) | YTD ($)
     Gross Earnings | 3000.00 | 27000.00
     Medicare | 43.50 | 391.50
     NET PAY | THIS PERIOD ($) | YTD ($)
     | 2360.00 | 21240.00`,
    ['Fern & Field LLC', 236000, 'USD', '2026-05-20', 'payslip'],
  ],
  'a bill in credit': [
    `Prairie Gas Company | | Bill date: 02/09/2026
     PO Box 10, Omaha, NE 68101
     Amount of last bill | $95.00
     Payment 01/20/2026 | $200.00 CR
     Credit balance | $105.00 CR
     Current gas charges | $64.10
     Total amount due | $40.90 CR
     Do not pay`,
    ['Prairie Gas Company', 6410, 'USD', '2026-02-09'],
  ],
  'this month’s charges as the caption of a figure': [
    `Prairie Gas Company | | Bill date: 02/09/2026
     PO Box 10, Omaha, NE 68101
     Past due | $100.00
     Amount due | $169.00
     | | # $64.00
     | | Current Charges
     Pay $174.00 after 03/02/2026`,
    ['Prairie Gas Company', 6400, 'USD', '2026-02-09'],
  ],
  'an invoice with a column of running totals': [
    `Alder Plumbing LLC | | Invoice date: 03/16/2026
     1 Main St, Topeka, KS 66601
     | Current | Cumulative
     Labor | $800.00 | $4,000.00
     Invoice total | $800.00 | $4,000.00`,
    ['Alder Plumbing LLC', 80000, 'USD', '2026-03-16'],
  ],
  'a late amount in a sentence': [
    `Elk River Water District | | # WATER BILL
     PO Box 10, Elkton, KY 42220 | | Billing date: 03/28/2026
     Amount due: $63.20
     If received later, amount due is $69.52`,
    ['Elk River Water District', 6320, 'USD', '2026-03-28'],
  ],
  'a total on a paper that is no bill': [
    `Keel Agency LLC | | # Commissions
     PO Box 10, Boston, MA 02101 | | Date: 03/28/2026
     Total | $1,200.00`,
    ['Keel Agency LLC', null, null, '2026-03-28', 'other'],
  ],
  'an unpaid bill and its late fee under a total of their own': [
    `Prairie Gas Company | | Bill date: 02/09/2026
     PO Box 10, Omaha, NE 68101
     Charges from previous bill | $80.00
     Late payment charge | $1.20
     Total other charges | $81.20
     Total new charges | $64.10
     Total amount due | $145.30`,
    ['Prairie Gas Company', 6410, 'USD', '2026-02-09'],
  ],
};
