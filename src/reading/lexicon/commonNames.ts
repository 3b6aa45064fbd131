import { wordSet } from './formWords';

/**
 * The commonest Indian and English names. One of them marks capitalised words with no label as a
 * person's name. A labelled name never needs to be here.
 */
export const COMMON_NAMES = wordSet(`
  abdul abhishek aditya agarwal agrawal ahmad ahmed ajay akash ali amit anand anil anita anjali ankit
  ansari arjun arora arun arvind asha ashish ashok babu bai banerjee bansal basu begum bhat bhatia
  bhatt bhattacharya biswas bose chakraborty chand chandra chatterjee chaudhary chauhan chavan chopra
  choudhary chowdhury das deepa deepak desai deshmukh deshpande devi dinesh divya dubey dutta fatima
  fernandes gaikwad gandhi ganesh garg gaurav geeta ghosh gill goel gopal gowda goyal gupta hegde
  hussain iyer jadhav jain jha joshi jyoti kadam kapoor karthik kaur kavita khan khanna khatun kiran
  krishna krishnan kulkarni kumar kumari lakshmi lal mahesh malhotra malik mandal manish manoj meena
  mehta menon mishra mittal mohamed mohammad mohammed mohan mohanty mohd mukesh mukherjee murthy naidu
  naik nair narayan nath naveen nayak neha nikhil pal pandey patel pathak patil pawar pillai pooja
  pradeep prakash prasad praveen priya priyanka qureshi rahman rahul rai raj raja rajan rajesh raju
  rakesh ram raman ramesh rana rani rao ravi reddy rekha rohit roy sachin saha sahu saini sandeep
  sandhu sanjay santosh sarkar satish saxena sen sethi shah shaikh shankar sharma sheikh shetty shinde
  shukla singh sinha sneha soni srinivas srinivasan srivastava subramanian sunil sunita suresh swati
  syed thakur tiwari tripathi trivedi usha varghese varma venkatesh verma vijay vikas vikram vinod
  vishal vivek yadav
  adams alex allen amanda anderson andrew ann anna anne anthony baker barbara brian brown campbell
  carlos charles chen chris christopher clark daniel david davies davis doe edward elizabeth emily
  emma evans garcia george gonzalez hall hannah harris helen henry hernandez jack jackson james jane
  jason jennifer jessica john johnson jones jose joseph juan karen kelly kevin kim laura lee lewis
  linda lisa lopez margaret maria martin martinez mary mathew matthew michael michelle miller moore
  murphy nancy nguyen oliver olivia patricia patrick paul peter rachel richard robert roberts robinson
  rodriguez ryan samuel sara sarah scott smith stephen steven susan taylor thomas thompson walker wang
  william williams wilson wong wright zhang
`);
