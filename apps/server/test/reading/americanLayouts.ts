// Invented documents in the layouts of American billers and offices, labelled as in frenchLayouts.ts.
export const americanLayouts: Record<string, [string, unknown[]]> = {
  'a cable bill at a glance': [
    `| Account Number | Billing Date | Services From
     | 8155 00 000 | Mar 04, 2026 | Mar 09, 2026 to Apr 08, 2026
     # Hello Dana Reyes,
     Thank you for choosing Brightline.
     Your bill at a glance
     Previous balance | | $92.40
     Credit card payment - thank you | Feb 26 | -$92.40
     Balance forward | | $0.00
     Regular monthly charges | Page 3 | $89.00
     Taxes, fees and other charges | Page 3 | $3.40
     New charges | | $92.40
     # Amount due | | # $92.40
     Automatic payment | Mar 26, 2026`,
    ['Brightline', 9240, 'USD', '2026-03-04'],
  ],
  'a wireless bill whose name is only in its logo and its stub': [
    `| DANA REYES | Page: | 1 of 3
     | 41 ELM ST | Issue Date: | Jan 11, 2026
     | AUSTIN TX 78701-1234 | Account Number: | 0000
     Managing your bills is easy at skywire.com/myaccount
     Total due
     # $143.18
     AutoPay is scheduled for: Feb 03, 2026
     Your last bill | | $139.02
     Payment, Jan 03 - Thank you! | | -$139.02
     Remaining balance | | $0.00
     Wireless | Page 2 | $143.18
     Total services | | $143.18
     Apple iPhone installment 4 of 36. Roaming in Mexico and Canada is included.
     Make check payable to:
     SKYWIRE MOBILITY
     PO BOX 6463`,
    ['SKYWIRE MOBILITY', 14318, 'USD', '2026-01-11'],
  ],
  'an energy statement with an unpaid balance and no line for this month': [
    `# ENERGY STATEMENT | | Account No: | 000-1
     www.coastgas.com/MyEnergy | | Statement Date: | 09/07/2026
     | | Due Date: | 09/28/2026
     Service For: | Your Account Summary
     DANA REYES | Amount Due on Previous Statement | $91.57
     41 ELM ST | Payment(s) Received Since Last Statement | -91.57
     FRESNO, CA 93650 | Previous Unpaid Balance | $0.00
     | Current Electric Delivery Charges | $55.66
     | Current Gas Charges | 32.48
     | # Total Amount Due by 09/28/2026 | | # $88.14
     © 2026 Coast Gas and Electric Company. All rights reserved.`,
    ['Coast Gas and Electric Company', 8814, 'USD', '2026-09-07'],
  ],
  'a town’s water bill with a late amount': [
    `CITY OF MAPLE FALLS | | # UTILITY BILL
     100 MAIN ST
     MAPLE FALLS, OH 44000 | BILL DATE | DUE DATE
     (440) 555-0100 | 02/01/2026 | 02/15/2026
     WATER | 31.50
     SEWER | 42.10
     REFUSE | 18.00
     AMOUNT DUE | AFTER 02/15/2026 PAY
     91.60 | 100.76`,
    ['CITY OF MAPLE FALLS', 9160, 'USD', '2026-02-01'],
  ],
  'a doctor’s statement': [
    `Lakeside Family Clinic | | # STATEMENT
     PO Box 88 | STATEMENT DATE | PAY THIS AMOUNT | ACCOUNT NO.
     Madison, WI 53701 | 04/06/2026 | $45.00 | 1234
     Date | Description | Charges | Insurance payments
     03/02/2026 | Office visit | 210.00 | -165.00
     Your insurance, Aetna, has applied part of this to your deductible.
     | | Patient balance | $45.00`,
    ['Lakeside Family Clinic', 4500, 'USD', '2026-04-06'],
  ],
  'a printed order': [
    `6/2/26, 9:14 PM | Order 112-000
     # Final Details for Order #112-000
     Order Placed: May 28, 2026
     Order Total: $54.11
     Shipped on May 29, 2026
     1 of: Desk lamp | | $49.99
     Shipping Address: | | Item(s) Subtotal: | $49.99
     Dana Reyes | | Total before tax: | $49.99
     41 Elm St | | Estimated tax to be collected: | $4.12
     Austin, TX 78701 | | Grand Total: | $54.11
     © 1996-2026, Everything.com, Inc. or its affiliates`,
    ['Everything.com, Inc.', 5411, 'USD', '2026-05-28'],
  ],
  'a restaurant check with a tip': [
    `# Harbor Grill
     12 Pier Ave
     Portland, ME 04101
     Server: Ana | 07/04/2026 7:41 PM
     Subtotal | 58.00
     Tax | 4.64
     Total | 62.64
     Tip | 12.00
     Total | 74.64
     VISA XXXX1234 | 74.64
     Suggested tip 18%: 10.44`,
    ['Harbor Grill', 7464, 'USD', '2026-07-04'],
  ],
  'a pay stub': [
    `Northwind Tools, Inc. | | # Earnings Statement
     9 Mill Rd | | Period Beginning: | 03/01/2026
     Dayton, OH 45402 | | Period Ending: | 03/14/2026
     | | Pay Date: | 03/20/2026
     Earnings | this period | year to date
     Gross Pay | $2,400.00 | 14,400.00
     Medicare Tax | -34.80 | 208.80
     Net Pay | $1,812.44 | 10,874.64
     © 2026 ADP, Inc.`,
    ['Northwind Tools, Inc.', 181244, 'USD', '2026-03-20', 'payslip'],
  ],
  'a pay stub with its totals in a table': [
    `Fern & Field LLC | | # Payslip
     Name | Pay Period Begin | Pay Period End | Check Date
     Dana Reyes | 05/01/2026 | 05/15/2026 | 05/20/2026
     | Gross Pay | Employee Taxes | Net Pay
     Current | 3,000.00 | 640.00 | 2,360.00
     YTD | 27,000.00 | 5,760.00 | 21,240.00
     Medicare | 43.50`,
    ['Fern & Field LLC', 236000, 'USD', '2026-05-20', 'payslip'],
  ],
  'a notice of tax due': [
    `Department of the Treasury | | Notice | CP14
     Internal Revenue Service | | Tax year | 2025
     Kansas City, MO 64999 | | Notice date | June 8, 2026
     # You have unpaid taxes for 2025
     # Amount due: $537.40
     Tax you owed | $3,183.00
     Payments and credits | -2,683.00
     Failure-to-pay penalty | 37.40
     Amount due by June 29, 2026 | $537.40`,
    ['Internal Revenue Service', 53740, 'USD', '2026-06-08', 'tax'],
  ],
  'a declarations page': [
    `Prairie Mutual Insurance Company | | # Auto Policy Declarations
     PO Box 10, Omaha, NE 68101 | | Policy Number: 000-11
     Date Issued: April 4, 2026 | | Policy Period: 05/18/2026 to 11/18/2026
     Named Insured | | Your Agent
     Dana Reyes | | Baker Insurance Services Inc
     Bodily Injury Liability | $100,000 | $283.20
     Collision | $500 deductible | $331.30
     Total Six Month Premium | | $614.50`,
    ['Prairie Mutual Insurance Company', 61450, 'USD', '2026-04-04', 'insurance'],
  ],
  'a bank statement': [
    `First Plains Bank | | Statement date: 03/31/2026
     1 Main St, Topeka, KS 66601
     Beginning balance | $900.00
     Deposits | $2,000.00
     Withdrawals | -$1,700.00
     Ending balance | $1,200.00
     Total | $1,700.00`,
    ['First Plains Bank', null, null, '2026-03-31', 'other'],
  ],
};
